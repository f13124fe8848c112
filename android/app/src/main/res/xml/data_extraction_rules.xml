<?xml version="1.0" encoding="utf-8"?>
<!-- Only what is listed leaves the phone: the user database and AsyncStorage, never the health database. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="user"/>
    <include domain="database" path="RKStorage"/>
    <include domain="database" path="RKStorage-wal"/>
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="user"/>
    <include domain="database" path="RKStorage"/>
    <include domain="database" path="RKStorage-wal"/>
  </device-transfer>
</data-extraction-rules>
