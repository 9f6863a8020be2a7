"""Invite codes, such as K7QM-2XPD-9WRT."""

import secrets

# Omits 0, O, 1, I and L, which look alike.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
GROUP_COUNT = 3
GROUP_LENGTH = 4


def generate_invite_code() -> str:
    return "-".join(
        "".join(secrets.choice(CODE_ALPHABET) for _ in range(GROUP_LENGTH))
        for _ in range(GROUP_COUNT)
    )


def normalize_invite_code(text: str) -> str:
    """Ignore case and all but letters and digits, and read the digits of any script."""
    return "".join(
        str(int(character)) if character.isdecimal() else character
        for character in text.upper()
        if character.isalnum()
    )
