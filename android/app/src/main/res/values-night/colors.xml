<resources>
    <color name="accent">#8AB4FF</color>
    <color name="page">#0B1120</color>
</resources>
