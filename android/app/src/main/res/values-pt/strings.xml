<resources>
    <string name="playback_channel_name">Narração</string>
    <string name="rntp_temporary_channel_name">Início da narração</string>
</resources>
