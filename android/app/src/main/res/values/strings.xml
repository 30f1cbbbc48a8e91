<resources>
    <string name="app_name" translatable="false">Turnsplit</string>
</resources>
