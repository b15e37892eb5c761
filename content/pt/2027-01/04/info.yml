title: "Quem é este?"
start_date: "16/01/2027"
end_date: "22/01/2027"
