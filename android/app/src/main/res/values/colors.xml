<?xml version="1.0" encoding="utf-8"?>
<!-- The light palette of theme.ts. -->
<resources>
    <color name="wellhead_background">#FAF9F6</color>
    <color name="wellhead_primary">#0B4F6C</color>
    <color name="wellhead_on_primary">#FFFFFF</color>
    <color name="ic_launcher_background">#0B4F6C</color>
</resources>
