title: "O princípio"
start_date: "26/12/2026"
end_date: "01/01/2027"
