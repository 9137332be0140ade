<resources>
    <color name="brand">#1D4ED8</color>
    <color name="accent">#1D4ED8</color>
    <color name="page">#F5F6FF</color>
</resources>
