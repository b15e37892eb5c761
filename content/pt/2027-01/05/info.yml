title: "Pão no deserto"
start_date: "23/01/2027"
end_date: "29/01/2027"
