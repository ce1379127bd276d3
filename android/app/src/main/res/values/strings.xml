<resources>
    <string name="app_name">Valise</string>
</resources>
