<resources>
    <string name="app_name">McEvents</string>
</resources>
