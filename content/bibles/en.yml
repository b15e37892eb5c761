name: King James Version
credit: Public-domain text from eBible.org and the CrossWire Bible Society.
