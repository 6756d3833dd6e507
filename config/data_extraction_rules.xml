<?xml version="1.0" encoding="utf-8"?>
<!-- A transfer to a new phone carries the records, unsent ones included, and nothing else. -->
<data-extraction-rules>
  <device-transfer>
    <include domain="database" path="async-storage" />
  </device-transfer>
</data-extraction-rules>
