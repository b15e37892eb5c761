name: King James Version
credit: The King James Version is in the public domain.
