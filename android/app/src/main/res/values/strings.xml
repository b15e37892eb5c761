<resources>
    <string name="app_name">Berea</string>
</resources>
