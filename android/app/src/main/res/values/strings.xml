<resources>
    <string name="app_name">Ustapad</string>
</resources>
