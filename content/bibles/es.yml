name: Reina-Valera 1909
credit: Texto de dominio público, tomado de eBible.org.
