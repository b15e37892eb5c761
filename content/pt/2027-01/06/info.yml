title: "Coração limpo, ouvido aberto"
start_date: "30/01/2027"
end_date: "05/02/2027"
