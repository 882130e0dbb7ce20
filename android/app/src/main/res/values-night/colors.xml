<resources>
    <color name="accent">@color/gold</color>
</resources>
