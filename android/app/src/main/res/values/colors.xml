<resources>
    <color name="app_background">#F4EFE6</color>
    <color name="app_accent">#A9773A</color>
    <color name="app_text">#231E18</color>
    <color name="gauge_track">#D8CDB9</color>
    <color name="launcher_background">#2B251E</color>
</resources>
