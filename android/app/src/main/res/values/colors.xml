<resources>
    <color name="canvas">#12151E</color>
    <color name="accent">#6366F1</color>
    <color name="icon_start">#7275F7</color>
    <color name="icon_end">#3F35BD</color>
</resources>
