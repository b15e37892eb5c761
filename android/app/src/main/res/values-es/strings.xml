<resources>
    <string name="playback_channel_name">Narración</string>
    <string name="rntp_temporary_channel_name">Inicio de la narración</string>
</resources>
