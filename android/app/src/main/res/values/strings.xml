<resources>
    <string name="app_name">Sidepass</string>
</resources>
