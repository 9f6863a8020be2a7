<resources>
    <string name="app_name">Thaan</string>
</resources>
