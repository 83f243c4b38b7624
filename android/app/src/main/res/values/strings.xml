<resources>
    <string name="app_name">Chalkover</string>
</resources>
