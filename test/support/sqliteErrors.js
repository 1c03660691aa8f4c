// better-sqlite3's addon is loaded once per process and keeps the error class of the first test file
// that used it. In later files its errors would not be instances of Error, and `toThrow` would miss them.
require('better-sqlite3/build/Release/better_sqlite3.node').isInitialized = false;
