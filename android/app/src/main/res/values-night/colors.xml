<resources>
    <color name="page">#0c0e14</color>
</resources>
