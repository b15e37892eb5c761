<resources>
    <color name="launch_background">#1b2a28</color>
    <color name="accent">#7fd6ca</color>
</resources>
