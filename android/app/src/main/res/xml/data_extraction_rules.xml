<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12. Only what is listed is backed up: not the catalogue, not the token. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="user.sqlite" />
        <include domain="database" path="user.sqlite-wal" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="user.sqlite" />
        <include domain="database" path="user.sqlite-wal" />
    </device-transfer>
</data-extraction-rules>
