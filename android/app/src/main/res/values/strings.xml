<resources>
    <string name="app_name">Wellhead</string>
</resources>
