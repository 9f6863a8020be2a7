from psycopg.conninfo import conninfo_to_dict

from dev.databases import replace_database_name


def test_replaced_database_name_keeps_password_with_space():
    url = replace_database_name("postgresql://thaan:two%20words@localhost/thaan", "postgres")

    parameters = conninfo_to_dict(url)

    assert (parameters["dbname"], parameters["password"]) == ("postgres", "two words")
