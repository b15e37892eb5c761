title: "O Rei em seu templo"
start_date: "20/02/2027"
end_date: "26/02/2027"
