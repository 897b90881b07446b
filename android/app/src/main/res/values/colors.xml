<resources>
    <color name="brand">#6547e0</color>
    <color name="page">#f5f6fa</color>
</resources>
