<!-- The logo in a 40 x 40 box, shared by the launcher, launch screen and notification icons. -->
<resources>
    <color name="logo_tile">#1C1C1F</color>
    <color name="logo_ring">#FFD60A</color>
    <string name="logo_ring_path" translatable="false">M28.5,11.5 A12,12 0 1 0 28.5,28.5</string>
    <string name="logo_triangle_path" translatable="false">M16.5,14.5 L26,20 L16.5,25.5 Z</string>
</resources>
