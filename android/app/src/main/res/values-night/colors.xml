<resources>
    <color name="app_background">#191613</color>
    <color name="app_accent">#D4A869</color>
    <color name="app_text">#F4EEE4</color>
    <color name="gauge_track">#51483D</color>
</resources>
