<?xml version="1.0" encoding="utf-8"?>
<!-- Up to Android 11. Only what is listed is backed up: not the catalogue, not the token. -->
<full-backup-content>
    <include domain="database" path="user.sqlite" />
    <include domain="database" path="user.sqlite-wal" />
</full-backup-content>
