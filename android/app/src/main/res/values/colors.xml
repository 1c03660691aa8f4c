<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#1565C0</color>
    <color name="page">#F5F5F5</color>
</resources>
