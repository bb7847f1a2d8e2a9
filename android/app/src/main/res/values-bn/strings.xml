<resources>
    <string name="widget_label">পরের রিমাইন্ডার</string>
    <string name="widget_description">আপনার পরের কাজ ও তার নিয়ত</string>
</resources>
