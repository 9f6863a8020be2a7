<!-- The values of src/theme/colors.ts. -->
<resources>
    <color name="accent">#4F46E5</color>
    <color name="background">#F8FAFC</color>
    <color name="logo_background">#4F46E5</color>
</resources>
