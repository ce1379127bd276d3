<resources>
    <color name="accent">#5CCFD8</color>
    <color name="ground">#000000</color>
</resources>
