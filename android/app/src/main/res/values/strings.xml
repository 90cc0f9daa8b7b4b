<resources>
    <string name="app_name">Clavija</string>
</resources>
