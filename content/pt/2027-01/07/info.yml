title: "Aprendendo a ver"
start_date: "06/02/2027"
end_date: "12/02/2027"
