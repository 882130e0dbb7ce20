<resources>
    <color name="navy">#2C3D5B</color>
    <color name="gold">#FFD700</color>
    <color name="accent">@color/navy</color>
</resources>
