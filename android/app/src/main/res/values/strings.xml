<resources>
    <string name="app_name">MC Events</string>
</resources>
