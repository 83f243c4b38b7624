<resources>
    <string name="app_name">Chalkover</string>
    <string name="builtin_microphone">Built-in microphone</string>
    <string name="wired_headset">Wired headset</string>
    <string name="recording_notification_title">Recording</string>
    <string name="recording_notification_text">Leaving Chalkover stops and saves the recording.</string>
</resources>
