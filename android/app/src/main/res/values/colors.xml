<resources>
    <color name="launch_background">#f2f6f5</color>
    <color name="accent">#0f7a72</color>
    <color name="icon_background">#c8dad3</color>
</resources>
