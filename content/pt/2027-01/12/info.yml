title: "O Rei numa cruz"
start_date: "13/03/2027"
end_date: "19/03/2027"
