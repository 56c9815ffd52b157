<?xml version="1.0" encoding="utf-8"?>
<!-- The dark palette of theme.ts. -->
<resources>
    <color name="wellhead_background">#0E1317</color>
    <color name="wellhead_primary">#8CCFEA</color>
    <color name="wellhead_on_primary">#06222F</color>
</resources>
