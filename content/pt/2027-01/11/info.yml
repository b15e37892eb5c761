title: "A mesa e o jardim"
start_date: "06/03/2027"
end_date: "12/03/2027"
