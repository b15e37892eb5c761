<resources>
    <string name="app_name" translatable="false">Berea</string>
    <!-- The player's notification channels, as the system's settings name them. -->
    <string name="playback_channel_name">Narration</string>
    <string name="rntp_temporary_channel_name">Starting narration</string>
</resources>
