<resources>
    <string name="app_name">Tureen</string>
</resources>
