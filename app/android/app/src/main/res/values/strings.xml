<resources>
    <string name="app_name">Rail Ticket</string>
</resources>
