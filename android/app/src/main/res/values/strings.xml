<resources>
    <string name="app_name">Headroom</string>
</resources>
