<resources>
    <string name="app_name">CardCompanion</string>
</resources>
