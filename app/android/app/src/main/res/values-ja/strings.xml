<resources>
    <string name="app_name">きっぷ</string>
</resources>
