<resources>
    <string name="app_name">順手傳</string>
</resources>
