<resources>
    <string name="app_name">Frasario</string>
</resources>
