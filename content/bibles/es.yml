name: Reina-Valera 1909
credit: La Reina-Valera 1909 es de dominio público.
