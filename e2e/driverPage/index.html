<!doctype html>
<title>The browser's SQLite driver alone</title>
<script type="module">
  import {catalogueFiles} from '../../src/platform/catalogueFiles.web';
  import {openDriver} from '../../src/platform/sqlite.web';

  Object.assign(window, {catalogueFiles, openDriver});
</script>
