<!-- From Android 12, allowBackup="false" does not stop a copy to a new phone,
     which would get the book but not the key to its tokens. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
